package imports

import (
	"slices"
	"strings"
	"unicode"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/textnorm"
)

type fieldDefinition struct {
	// label is the field's header in templates and error lists.
	label string
	// headerKeys are the results of buildKey that suggest the field, most specific first.
	headerKeys []string
}

var fieldDefinitions = map[api.ImportField]fieldDefinition{
	api.ImportFieldEmployeeCode: {"Employee code", strings.Fields(`employeecode employeeid employeenumber employeeno
		empcode empid empnumber empno staffcode staffid staffnumber staffno personnelnumber personnelno personnelid
		payrollnumber payrollno payrollid workerid personid userid code id`)},
	api.ImportFieldFullName: {"Full name", strings.Fields(`fullname employeename empname staffname personname
		displayname cardholdername cardholder name`)},
	api.ImportFieldFirstName: {"First name", strings.Fields(`firstname givenname givennames forename forenames first`)},
	api.ImportFieldLastName:  {"Last name", strings.Fields(`lastname surname familyname last`)},
	api.ImportFieldSiteName: {"Site name", strings.Fields(`sitename site worksite locationname worklocation location
		officelocation branch building office campus facility`)},
	api.ImportFieldEmail: {"E-mail", strings.Fields(`email emailaddress workemail businessemail emailid mail`)},
	api.ImportFieldPhone: {"Phone", strings.Fields(`phone phonenumber phoneno mobile mobilenumber mobileno mobilephone
		cellphone cell workphone telephone tel contactnumber`)},
	api.ImportFieldAccessGroup: {"Access group", strings.Fields(`accessgroup accessgroupname accesslevel accessprofile group`)},
	api.ImportFieldShift:       {"Shift", strings.Fields(`shift shiftname workshift workschedule schedule`)},
	api.ImportFieldCardNumber: {"Card number", strings.Fields(`cardnumber cardno cardid card badgenumber badgeno badgeid
		badge fobnumber fob rfid`)},
	api.ImportFieldKind: {"Kind", strings.Fields(`kind credentialkind credentialtype type`)},
	api.ImportFieldValue: {"Value", strings.Fields(`value credentialvalue credentialnumber credential cardnumber cardno
		cardid badgenumber badgeno templatereference reference number`)},
}

var (
	requiredFieldsByKind = map[api.ImportKind][]api.ImportField{
		api.ImportKindPeople:      {api.ImportFieldEmployeeCode, api.ImportFieldFullName, api.ImportFieldSiteName},
		api.ImportKindCredentials: {api.ImportFieldEmployeeCode, api.ImportFieldKind, api.ImportFieldValue},
	}
	optionalFieldsByKind = map[api.ImportKind][]api.ImportField{
		api.ImportKindPeople: {
			api.ImportFieldEmail, api.ImportFieldPhone, api.ImportFieldAccessGroup, api.ImportFieldShift, api.ImportFieldCardNumber,
		},
	}
)

var credentialKindsByKey = map[string]api.CredentialKind{
	"card":        api.CredentialKindCard,
	"badge":       api.CredentialKindCard,
	"fob":         api.CredentialKindCard,
	"keyfob":      api.CredentialKindCard,
	"rfid":        api.CredentialKindCard,
	"biometric":   api.CredentialKindBiometric,
	"fingerprint": api.CredentialKindBiometric,
	"face":        api.CredentialKindBiometric,
}

var pinKeys = strings.Fields(`pin pincode pinnumber pinno doorpin accesspin userpin keypad keypadpin keypadcode passcode password`)

// listFields returns the fields of a stored row, in the order of the template.
func listFields(kind api.ImportKind) []api.ImportField {
	return slices.Concat(requiredFieldsByKind[kind], optionalFieldsByKind[kind])
}

func listMappableFields(kind api.ImportKind) []api.ImportField {
	if kind == api.ImportKindPeople {
		return append(listFields(kind), api.ImportFieldFirstName, api.ImportFieldLastName)
	}
	return listFields(kind)
}

func getLabel(field api.ImportField) string {
	return fieldDefinitions[field].label
}

// buildKey keeps only the letters and digits of text, so that "Card no." equals "CARD_NO" and "Card #".
func buildKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, textnorm.Fold(strings.ReplaceAll(text, "#", "no")))
}

func isKnownHeader(cell string) bool {
	if cell == "" {
		return false
	}
	key := buildKey(cell)
	for _, definition := range fieldDefinitions {
		if slices.Contains(definition.headerKeys, key) {
			return true
		}
	}
	return false
}

// isPINLabel reports whether cell, a header or a credential kind, announces a PIN.
func isPINLabel(cell string) bool {
	return slices.Contains(pinKeys, buildKey(cell))
}
