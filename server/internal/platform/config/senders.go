package config

// SMTP holds the e-mail settings. E-mail is off without a Host.
type SMTP struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
}

// SMS holds the settings of the HTTP endpoint that sends text messages. SMS is off without a URL.
type SMS struct {
	URL           string `env:"SMS_URL"`
	Authorization string `env:"SMS_AUTHORIZATION"`
}

// APNs holds the settings for iOS push, which is off without a Key.
type APNs struct {
	// Key is the content of the file that APNS_KEY_FILE names.
	Key      string `env:"APNS_KEY_FILE,file"`
	KeyID    string `env:"APNS_KEY_ID"`
	TeamID   string `env:"APNS_TEAM_ID"`
	BundleID string `env:"APNS_BUNDLE_ID"`
	URL      string `env:"APNS_URL" envDefault:"https://api.push.apple.com"`
}

// FCM holds the settings for Android push, which is off without a ServiceAccount.
type FCM struct {
	// ServiceAccount is the content of the file that FCM_SERVICE_ACCOUNT_FILE names.
	ServiceAccount string `env:"FCM_SERVICE_ACCOUNT_FILE,file"`
	URL            string `env:"FCM_URL" envDefault:"https://fcm.googleapis.com"`
}
