package sample

import (
	"fmt"
	"slices"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/sitetime"
)

// A sample deviceSeq is the event's Unix time followed by three digits that name the person or the
// signal. The same event therefore always has the same number, and the last number tells its time.
const sequencesPerSecond = 1000

var sequenceOffsetsByType = map[api.DoorEventType]int64{
	api.DoorEventTypeExitRequest: 990,
	api.DoorEventTypeDoorOpened:  991,
	api.DoorEventTypeDoorClosed:  992,
	api.DoorEventTypeFire:        993,
	api.DoorEventTypeTamper:      994,
}

// Swipe is one presentation of a card.
type Swipe struct {
	At        time.Time
	Person    *Person
	Door      Door
	Direction api.Direction
	// IsWrongCard means that the person presents a card that is not enrolled.
	IsWrongCard bool
}

// ListSwipes returns, in order, the swipes up to until of the shifts that start on or after since's date.
func (s *Site) ListSwipes(since, until time.Time) ([]Swipe, error) {
	location, err := sitetime.LoadLocation(s.Timezone)
	if err != nil {
		return nil, err
	}
	var swipes []Swipe
	for date := sitetime.GetDayStart(sitetime.GetDate(since, location), location); date.Before(until); date = date.AddDate(0, 0, 1) {
		for _, person := range People {
			if person.Site == s {
				swipes = append(swipes, person.planSwipes(date)...)
			}
		}
	}
	swipes = slices.DeleteFunc(swipes, func(swipe Swipe) bool { return swipe.At.After(until) })
	slices.SortStableFunc(swipes, func(first, second Swipe) int { return first.At.Compare(second.At) })
	return swipes, nil
}

// BuildEvents returns swipes as a gateway posts them.
func BuildEvents(swipes ...Swipe) []api.GatewayEvent {
	events := make([]api.GatewayEvent, len(swipes))
	for index, swipe := range swipes {
		cardNumber := swipe.Person.CardNumber
		if swipe.IsWrongCard {
			cardNumber = fmt.Sprint(77301500 + swipe.Person.index*211)
		}
		events[index] = api.GatewayEvent{
			ReaderID:        swipe.Door.ReaderID,
			DeviceSeq:       swipe.At.Unix()*sequencesPerSecond + int64(swipe.Person.index),
			At:              swipe.At,
			Type:            api.DoorEventTypeSwipe,
			Direction:       &swipe.Direction,
			CredentialKind:  new(api.CredentialKindCard),
			CredentialValue: &cardNumber,
		}
	}
	return events
}

// BuildSignal returns an event of any type but swipe.
func BuildSignal(eventType api.DoorEventType, door Door, at time.Time) api.GatewayEvent {
	return api.GatewayEvent{
		ReaderID:  door.ReaderID,
		DeviceSeq: at.Unix()*sequencesPerSecond + sequenceOffsetsByType[eventType],
		At:        at,
		Type:      eventType,
	}
}

// GetSequenceTime returns the time of the sample event that has deviceSeq.
func GetSequenceTime(deviceSeq int64) time.Time {
	return time.Unix(deviceSeq/sequencesPerSecond, 0)
}
