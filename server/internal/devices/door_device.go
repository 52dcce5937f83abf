package devices

import (
	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/sitegateway/adms"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/uhppote"
)

// DoorDevice holds the fields of a door whose valid values depend on its driver.
type DoorDevice struct {
	Driver         api.Driver
	ReaderID       string
	DeviceAddress  *string
	DirectionMode  api.DirectionMode
	AntiPassback   api.AntiPassbackMode
	InterlockGroup *string
}

// ValidateDoorDevice refuses a door that a gateway could not drive, or whose rules its device
// could not enforce.
func ValidateDoorDevice(door DoorDevice) error {
	if err := validateReaderID(door); err != nil {
		return err
	}
	if door.Driver != api.DriverAPI {
		if door.DeviceAddress == nil {
			return newDeviceError("deviceAddress", "Enter the device's IP address.")
		}
		if _, err := device.ParseAddress(*door.DeviceAddress, 0); err != nil {
			return newDeviceError("deviceAddress", "Enter the device's IP address, such as 192.168.1.20.")
		}
	}
	if door.Driver.IsStandalone() && door.AntiPassback != api.AntiPassbackModeOff {
		return newDeviceError("antiPassback", "This terminal decides by itself, so Lintel can't enforce anti-passback on it.")
	}
	if door.Driver.IsStandalone() && door.InterlockGroup != nil {
		return newDeviceError("interlockGroup", "This terminal decides by itself, so Lintel can't enforce an interlock on it.")
	}
	if door.DirectionMode == api.DirectionModeAlternate && door.AntiPassback != api.AntiPassbackModeOff {
		return newDeviceError("antiPassback", "Anti-passback needs a reader that can tell in from out.")
	}
	return nil
}

func validateReaderID(door DoorDevice) error {
	if door.Driver == api.DriverUhppote {
		if _, _, err := uhppote.ParseReaderID(door.ReaderID); err != nil {
			return newDeviceError("readerId", "Enter the controller's serial number, a hyphen and the door from 1 to 4, such as 423187757-1.")
		}
	}
	if door.Driver == api.DriverZktecoAdms && adms.ValidateSerial(door.ReaderID) != nil {
		return newDeviceError("readerId", "Enter the terminal's serial number, which has only letters and digits.")
	}
	return nil
}

func newDeviceError(field, message string) error {
	return apperror.NewFieldError("invalidInput", field, message)
}
