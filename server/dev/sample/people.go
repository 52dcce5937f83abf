package sample

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"time"
)

const randomSeed = 20270301

// Shift starts at StartHour on each of WorkDays.
type Shift struct {
	Name      string
	StartHour int
	EndHour   int
	WorkDays  []time.Weekday
}

// Person has one card. A person without a Shift comes only now and then, and is turned away.
type Person struct {
	FullName        string
	EmployeeCode    string
	CardNumber      string
	Site            *Site
	AccessGroup     *AccessGroup
	Shift           *Shift
	IsCardSuspended bool
	IsInactive      bool

	index int
}

var (
	weekendDays = []time.Weekday{time.Friday, time.Saturday, time.Sunday}

	dayShift          = &Shift{"Day", 9, 17, weekdays}
	earlyShift        = &Shift{"Early", 6, 14, weekdays}
	eveningShift      = &Shift{"Evening", 14, 22, weekdays}
	nightShift        = &Shift{"Night", 22, 6, weekdays}
	weekendDayShift   = &Shift{"Weekend day", 6, 18, weekendDays}
	weekendNightShift = &Shift{"Weekend night", 18, 6, weekendDays}

	// Shifts cover every hour of the week at both sites.
	Shifts = []*Shift{dayShift, earlyShift, eveningShift, nightShift, weekendDayShift, weekendNightShift}

	// People are all the company's people.
	People = buildPeople()
)

// nameSets pairs given names with family names of the same origin.
var nameSets = [][2]string{
	{"Olivia James Grace Ethan Chloe Owen Megan Tyler Ruth", "Bennett Carter Hughes Walker Foster Brooks Sullivan"},
	{"Camila Mateo Lucía Andrés Valeria Javier Inés", "Herrera Castillo Núñez Vargas Morales Ríos"},
	{"Ananya Rohan Kavya Arjun Divya Vikram Neha", "Sharma Patel Iyer Reddy Banerjee Kapoor"},
	{"Wei Lin Jun Xiu Hao Yan", "Chen Zhang Huang Zhao Liu"},
	{"Yuki Haruto Aiko Kenji", "Tanaka Mori Ishikawa Sato"},
	{"Amara Chidi Folake Emeka Ngozi Tunde", "Adeyemi Okonkwo Eze Balogun Nwosu"},
	{"Layla Omar Yasmin Karim Salma Tariq", "Mansour Khalil Farouk Nasser Rahman"},
	{"Zofia Marek Ivana Luka Petra", "Novak Kovač Wójcik Horvat Mazur"},
	{"Freja Henrik Ingrid Søren", "Lindqvist Dahl Eriksen Berg"},
	{"Giulia Marco Elena Davide", "Romano Gallo D'Angelo Ferri"},
	{"Linh Minh Thao Quang", "Nguyen Tran Pham"},
	{"Ji-woo Min-jun Seo-yeon", "Kim Park Yoon"},
}

func buildPeople() []*Person {
	people := []*Person{
		{FullName: "Alex Morgan", Site: Headquarters, AccessGroup: securityGroup, Shift: dayShift},
		{FullName: "Sam Reyes", Site: Headquarters, AccessGroup: securityGroup, Shift: dayShift},
		{FullName: "Hannah Okafor", Site: Headquarters, AccessGroup: officeGroup, Shift: dayShift},
		{FullName: "Priya Nair", Site: Headquarters, AccessGroup: officeGroup, Shift: dayShift},
		{FullName: "Tomás Ortega", Site: Headquarters, AccessGroup: officeGroup, Shift: dayShift},
		{FullName: "Mei Kato", Site: Headquarters, AccessGroup: labGroup, Shift: dayShift},
		{FullName: "Ade Bello", Site: Headquarters, AccessGroup: officeGroup, Shift: dayShift},
		{FullName: "Marcus Doyle", Site: Headquarters, AccessGroup: contractorGroup, IsCardSuspended: true},
		{FullName: "Nadia Petrova", Site: Headquarters},
		{FullName: "Graham Whitlock", Site: Depot, AccessGroup: depotGroup, IsInactive: true},
	}
	teams := []struct {
		personCount int
		site        *Site
		group       *AccessGroup
		shift       *Shift
	}{
		{108, Headquarters, officeGroup, dayShift},
		{20, Headquarters, labGroup, dayShift},
		{6, Headquarters, contractorGroup, dayShift},
		{12, Headquarters, operationsGroup, earlyShift},
		{10, Headquarters, operationsGroup, eveningShift},
		{8, Headquarters, securityGroup, nightShift},
		{14, Headquarters, operationsGroup, weekendDayShift},
		{6, Headquarters, securityGroup, weekendNightShift},
		{14, Depot, depotGroup, dayShift},
		{12, Depot, depotGroup, earlyShift},
		{10, Depot, depotGroup, eveningShift},
		{8, Depot, depotGroup, nightShift},
		{7, Depot, depotGroup, weekendDayShift},
		{5, Depot, depotGroup, weekendNightShift},
	}
	names := listShuffledNames()
	for _, team := range teams {
		for range team.personCount {
			people = append(people, &Person{FullName: names[len(people)], Site: team.site, AccessGroup: team.group, Shift: team.shift})
		}
	}
	for index, person := range people {
		person.index = index
		person.EmployeeCode = fmt.Sprintf("E-%d", 1001+index)
		person.CardNumber = fmt.Sprint(40417200 + index*37)
	}
	return people
}

func listShuffledNames() []string {
	var names []string
	for _, set := range nameSets {
		for givenName := range strings.FieldsSeq(set[0]) {
			for familyName := range strings.FieldsSeq(set[1]) {
				names = append(names, givenName+" "+familyName)
			}
		}
	}
	rand.New(rand.NewPCG(randomSeed, 0)).Shuffle(len(names), func(first, second int) {
		names[first], names[second] = names[second], names[first]
	})
	return names
}

// ListWeekOff returns the days on which the shift does not start; 0 is Sunday.
func (s *Shift) ListWeekOff() []int {
	var weekOff []int
	for day := range 7 {
		if !slices.Contains(s.WorkDays, time.Weekday(day)) {
			weekOff = append(weekOff, day)
		}
	}
	return weekOff
}
