package sample

import (
	"math/rand/v2"
	"slices"
	"time"

	"lintel/server/internal/api"
)

// Each topic has its own random stream, so that one can be asked about any date on its own.
const (
	topicSwipes = iota
	topicSickDay
	topicVacation
	topicMissingExit
)

// HostName is the person of the host's test login, who has leave and a missing exit on fixed dates.
const HostName = "Priya Nair"

// workday plans one person's swipes for the shift that starts on one date.
type workday struct {
	person *Person
	// date is midnight in the site's zone.
	date   time.Time
	random *rand.Rand
	swipes []Swipe
}

func (p *Person) planSwipes(date time.Time) []Swipe {
	day := &workday{person: p, date: date, random: p.newRandom(date, topicSwipes)}
	switch {
	case p.Shift == nil && day.rollChance(0.3):
		day.addSwipe(day.getTime(9).Add(day.pickMinutes(-30, 300)), p.Site.MainEntrance, api.DirectionIn)
	case p.Shift != nil && p.isAttending(date):
		arrivedAt, leftAt := day.pickArrivalTime(), day.pickDepartureTime()
		day.planArrival(arrivedAt)
		day.planErrands(arrivedAt)
		day.planDeparture(leftAt)
	}
	return day.swipes
}

func (p *Person) newRandom(date time.Time, topic int) *rand.Rand {
	dayNumber := date.Year()*1000 + date.YearDay()
	return rand.New(rand.NewPCG(randomSeed+uint64(topic), uint64(dayNumber*1000+p.index)))
}

func (p *Person) isAttending(date time.Time) bool {
	return slices.Contains(p.Shift.WorkDays, date.Weekday()) && !p.isOffForHoliday(date) &&
		!p.IsSick(date) && !p.IsOnVacation(date)
}

// IsSick reports whether the person stays away on date without notice.
func (p *Person) IsSick(date time.Time) bool {
	return p.newRandom(date, topicSickDay).Float64() <= 0.025
}

// IsOnVacation reports whether date is in a break that the person has planned.
func (p *Person) IsOnVacation(date time.Time) bool {
	if p.FullName == HostName {
		return date.Day() == 7 || date.Day() == 8
	}
	weekStart := date.AddDate(0, 0, -int(date.Weekday()))
	return p.newRandom(weekStart, topicVacation).Float64() <= 0.03
}

func (p *Person) isExitMissing(date time.Time) bool {
	if p.FullName == HostName {
		return date.Day() == 13
	}
	return p.newRandom(date, topicMissingExit).Float64() < 0.02
}

func (p *Person) isPreviousExitMissing(date time.Time) bool {
	previous := date.AddDate(0, 0, -1)
	for !p.isAttending(previous) {
		previous = previous.AddDate(0, 0, -1)
	}
	return p.isExitMissing(previous)
}

func (d *workday) pickArrivalTime() time.Time {
	start := d.getTime(d.person.Shift.StartHour)
	if d.rollChance(0.07) {
		return start.Add(d.pickMinutes(11, 55))
	}
	return start.Add(d.pickMinutes(-25, 9))
}

func (d *workday) pickDepartureTime() time.Time {
	end := d.getTime(d.person.Shift.EndHour)
	if d.person.Shift.EndHour < d.person.Shift.StartHour {
		end = end.AddDate(0, 0, 1)
	}
	switch {
	case d.rollChance(0.03):
		return end.Add(d.pickMinutes(50, 150))
	case d.rollChance(0.04):
		return end.Add(d.pickMinutes(-90, -10))
	default:
		return end.Add(d.pickMinutes(0, 6))
	}
}

func (d *workday) planArrival(at time.Time) {
	site := d.person.Site
	if d.person.AccessGroup == contractorGroup && d.rollChance(0.15) {
		d.addSwipe(d.getTime(8).Add(d.pickMinutes(5, 29)), site.MainEntrance, api.DirectionIn)
	}
	if d.rollChance(0.012) {
		d.addSwipe(at.Add(-time.Minute), site.MainEntrance, api.DirectionIn)
		d.swipes[len(d.swipes)-1].IsWrongCard = true
	}
	if d.person.isPreviousExitMissing(d.date) {
		// Hard anti-passback turns the person away, and the main entrance admits them with a warning.
		d.addSwipe(at.Add(-40*time.Second), site.Turnstile, api.DirectionIn)
		d.addSwipe(at, site.MainEntrance, api.DirectionIn)
		return
	}
	d.addSwipe(at, d.pickPerimeterDoor(), api.DirectionIn)
}

func (d *workday) planErrands(arrivedAt time.Time) {
	if d.rollChance(0.02) {
		d.addSwipe(arrivedAt.Add(d.pickMinutes(60, 110)), d.person.Site.RestrictedDoor, api.DirectionIn)
	}
	if d.person.AccessGroup == labGroup && d.rollChance(0.5) {
		at := arrivedAt.Add(d.pickMinutes(5, 55))
		d.addSwipe(at, LabAirlockA, api.DirectionIn)
		if d.rollChance(0.1) {
			d.addSwipe(at.Add(3*time.Second), labAirlockB, api.DirectionIn)
		}
		d.addSwipe(at.Add(12*time.Second), labAirlockB, api.DirectionIn)
	}
	if d.rollChance(0.25) {
		breakAt := d.getTime(d.person.Shift.StartHour).Add(d.pickMinutes(170, 260))
		d.addSwipe(breakAt, d.pickPerimeterDoor(), api.DirectionOut)
		d.addSwipe(breakAt.Add(d.pickMinutes(20, 55)), d.pickPerimeterDoor(), api.DirectionIn)
	}
}

func (d *workday) planDeparture(at time.Time) {
	if !d.person.isExitMissing(d.date) {
		d.addSwipe(at, d.pickPerimeterDoor(), api.DirectionOut)
	}
}

func (d *workday) pickPerimeterDoor() Door {
	site := d.person.Site
	doors := []Door{site.MainEntrance, site.MainEntrance, site.Turnstile, site.Turnstile, site.Gate}
	if d.person.AccessGroup == operationsGroup {
		doors = append(doors, LoadingDock, LoadingDock)
	}
	return doors[d.random.IntN(len(doors))]
}

func (d *workday) addSwipe(at time.Time, door Door, direction api.Direction) {
	d.swipes = append(d.swipes, Swipe{At: at, Person: d.person, Door: door, Direction: direction})
}

func (d *workday) getTime(hour int) time.Time {
	return time.Date(d.date.Year(), d.date.Month(), d.date.Day(), hour, 0, 0, 0, d.date.Location())
}

// pickMinutes returns a whole number of seconds from minMinutes up to, and without, maxMinutes.
func (d *workday) pickMinutes(minMinutes, maxMinutes int) time.Duration {
	return time.Duration(minMinutes*60+d.random.IntN((maxMinutes-minMinutes)*60)) * time.Second
}

func (d *workday) rollChance(probability float64) bool {
	return d.random.Float64() < probability
}
