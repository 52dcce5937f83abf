// Package sample describes the sample company and what its people do each day. Everything follows
// from a fixed seed and the date, so the simulator continues exactly where the seeded history ends.
package sample

import (
	"slices"
	"time"

	"lintel/server/internal/api"
)

// HistoryDayCount is how many days of events precede the current one.
const HistoryDayCount = 30

// Door is a door with its reader.
type Door struct {
	Name           string
	ReaderID       string
	IsPerimeter    bool
	AntiPassback   api.AntiPassbackMode
	InterlockGroup string
	HeldOpenSec    int
}

// Site is a site with the doors that its people use.
type Site struct {
	Timezone    string
	GatewayName string
	GatewayKey  string
	Doors       []Door
	// MainEntrance has soft anti-passback and Turnstile has hard.
	MainEntrance Door
	Turnstile    Door
	Gate         Door
	// CommonDoors are interior doors that every access group of the site includes.
	CommonDoors []Door
	// RestrictedDoor is in few access groups.
	RestrictedDoor Door
}

// AccessGroup opens Doors on Days between From and To.
type AccessGroup struct {
	Name     string
	Doors    []Door
	Days     []time.Weekday
	From, To string
}

// The doors that the simulate command uses by default.
var (
	LoadingDock = Door{Name: "Loading dock", ReaderID: "HQ-04", IsPerimeter: true, HeldOpenSec: 120}
	Warehouse   = Door{Name: "Warehouse", ReaderID: "HQ-05", HeldOpenSec: 60}
	LabAirlockA = Door{Name: "Lab airlock A", ReaderID: "HQ-06", InterlockGroup: "Lab airlock", HeldOpenSec: 15}
)

var (
	mainEntrance  = Door{Name: "Main entrance", ReaderID: "HQ-01", IsPerimeter: true, AntiPassback: api.AntiPassbackModeSoft, HeldOpenSec: 30}
	eastTurnstile = Door{Name: "East turnstile", ReaderID: "HQ-02", IsPerimeter: true, AntiPassback: api.AntiPassbackModeHard, HeldOpenSec: 10}
	carParkGate   = Door{Name: "Car park gate", ReaderID: "HQ-03", IsPerimeter: true, HeldOpenSec: 60}
	labAirlockB   = Door{Name: "Lab airlock B", ReaderID: "HQ-07", InterlockGroup: "Lab airlock", HeldOpenSec: 15}
	serverRoom    = Door{Name: "Server room", ReaderID: "HQ-08", HeldOpenSec: 20}
	secondFloor   = Door{Name: "Second floor", ReaderID: "HQ-09", HeldOpenSec: 30}
	canteen       = Door{Name: "Canteen", ReaderID: "HQ-10", HeldOpenSec: 60}

	depotReception = Door{Name: "Depot reception", ReaderID: "HD-01", IsPerimeter: true, AntiPassback: api.AntiPassbackModeSoft, HeldOpenSec: 30}
	staffTurnstile = Door{Name: "Staff turnstile", ReaderID: "HD-02", IsPerimeter: true, AntiPassback: api.AntiPassbackModeHard, HeldOpenSec: 10}
	truckGate      = Door{Name: "Truck gate", ReaderID: "HD-03", IsPerimeter: true, HeldOpenSec: 180}
	coldStore      = Door{Name: "Cold store", ReaderID: "HD-04", HeldOpenSec: 45}
	packingHall    = Door{Name: "Packing hall", ReaderID: "HD-05", HeldOpenSec: 60}
	bondedCage     = Door{Name: "Bonded cage", ReaderID: "HD-06", HeldOpenSec: 20}
)

// The sites.
var (
	Headquarters = &Site{
		Timezone: "America/Chicago", GatewayName: "Riverside comms room", GatewayKey: "lintel-dev-gateway-key-riverside",
		Doors: []Door{
			mainEntrance, eastTurnstile, carParkGate, LoadingDock, Warehouse,
			LabAirlockA, labAirlockB, serverRoom, secondFloor, canteen,
		},
		MainEntrance: mainEntrance, Turnstile: eastTurnstile, Gate: carParkGate,
		CommonDoors: []Door{secondFloor, canteen}, RestrictedDoor: serverRoom,
	}
	Depot = &Site{
		Timezone: "America/New_York", GatewayName: "Harbour gatehouse", GatewayKey: "lintel-dev-gateway-key-harbour",
		Doors:        []Door{depotReception, staffTurnstile, truckGate, coldStore, packingHall, bondedCage},
		MainEntrance: depotReception, Turnstile: staffTurnstile, Gate: truckGate,
		CommonDoors: []Door{coldStore, packingHall}, RestrictedDoor: bondedCage,
	}
	Sites = []*Site{Headquarters, Depot}
)

var (
	weekdays = []time.Weekday{time.Monday, time.Tuesday, time.Wednesday, time.Thursday, time.Friday}
	everyDay = append([]time.Weekday{time.Sunday, time.Saturday}, weekdays...)

	officeGroup     = &AccessGroup{"Office staff", Headquarters.listGeneralDoors(), weekdays, "06:00", "22:00"}
	labGroup        = &AccessGroup{"Laboratory", Headquarters.listGeneralDoors(LabAirlockA, labAirlockB), weekdays, "06:00", "22:00"}
	operationsGroup = &AccessGroup{"Operations", Headquarters.listGeneralDoors(LoadingDock, Warehouse), everyDay, "00:00", "24:00"}
	contractorGroup = &AccessGroup{"Contractors", Headquarters.listGeneralDoors(), weekdays, "08:30", "21:00"}
	depotGroup      = &AccessGroup{"Depot crew", Depot.listGeneralDoors(), everyDay, "00:00", "24:00"}
	securityGroup   = &AccessGroup{"Security and IT", slices.Concat(Headquarters.Doors, Depot.Doors), everyDay, "00:00", "24:00"}

	// AccessGroups are all the company's groups.
	AccessGroups = []*AccessGroup{officeGroup, labGroup, operationsGroup, contractorGroup, depotGroup, securityGroup}
)

func (s *Site) listGeneralDoors(extraDoors ...Door) []Door {
	return slices.Concat([]Door{s.MainEntrance, s.Turnstile, s.Gate}, s.CommonDoors, extraDoors)
}
