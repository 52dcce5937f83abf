// Command simulate makes something happen at a door of the sample company, on a running dev server.
package main

import (
	"cmp"
	"context"
	"fmt"
	"os"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"lintel/server/dev/sample"
	"lintel/server/dev/simulator"
	"lintel/server/internal/api"
)

type options struct {
	serverURL  string
	doorName   string
	personName string
	direction  string
}

// scenario builds its events from a swipe that names the chosen door, person and time.
type scenario struct {
	name        string
	description string
	defaultDoor sample.Door
	buildEvents func(swipe sample.Swipe) []api.GatewayEvent
}

var scenarios = []scenario{
	{"swipe", "Present a person's card", sample.Headquarters.MainEntrance, buildSwipe},
	{"held", "Leave a door open past its limit", sample.LabAirlockA, buildHeldDoor},
	{"forced", "Open a door without a grant", sample.LoadingDock, buildForcedDoor},
	{"close", "Close a held door", sample.LabAirlockA, newSignalBuilder(api.DoorEventTypeDoorClosed)},
	{"fire", "Trip the fire input", sample.Warehouse, newSignalBuilder(api.DoorEventTypeFire)},
	{"tamper", "Trip a reader's tamper switch", sample.Headquarters.Turnstile, newSignalBuilder(api.DoorEventTypeTamper)},
}

func main() {
	defaultServerURL := "http://127.0.0.1:" + cmp.Or(os.Getenv("SERVER_PORT"), "8080")
	root := &cobra.Command{Use: "simulate", SilenceUsage: true, CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true}}
	for _, current := range scenarios {
		var opts options
		command := &cobra.Command{
			Use: current.name, Short: current.description, Args: cobra.NoArgs,
			RunE: func(command *cobra.Command, _ []string) error { return runScenario(command.Context(), current, opts) },
		}
		command.Flags().StringVar(&opts.serverURL, "server", defaultServerURL, "address of the dev server")
		command.Flags().StringVar(&opts.doorName, "door", current.defaultDoor.Name, "name of a sample door")
		command.Flags().StringVar(&opts.personName, "person", "Priya Nair", "name of the sample person who swipes")
		command.Flags().StringVar(&opts.direction, "direction", "in", "direction of the swipe: in or out")
		root.AddCommand(command)
	}
	if root.Execute() != nil {
		os.Exit(1)
	}
}

func runScenario(ctx context.Context, current scenario, opts options) error {
	site, door, err := findDoor(opts.doorName)
	if err != nil {
		return err
	}
	person, err := findPerson(opts.personName)
	if err != nil {
		return err
	}
	client := simulator.Client{ServerURL: opts.serverURL, Site: site}
	heartbeat, err := client.PostHeartbeat(ctx)
	if err != nil {
		return fmt.Errorf("start the dev server with `npm run dev` first: %w", err)
	}
	swipe := sample.Swipe{At: heartbeat.ServerTime, Person: person, Door: door, Direction: api.Direction(opts.direction)}
	events := current.buildEvents(swipe)
	results, err := client.PostEvents(ctx, events...)
	for index, result := range results {
		fmt.Printf("%s at %s: %s\n", events[index].Type, door.Name, describeResult(result))
	}
	return err
}

func buildSwipe(swipe sample.Swipe) []api.GatewayEvent {
	return sample.BuildEvents(swipe)
}

// buildHeldDoor backdates the opening, so that the alarm is due at once.
func buildHeldDoor(swipe sample.Swipe) []api.GatewayEvent {
	openedAt := swipe.At.Add(-time.Duration(swipe.Door.HeldOpenSec) * time.Second)
	return []api.GatewayEvent{
		sample.BuildSignal(api.DoorEventTypeExitRequest, swipe.Door, openedAt),
		sample.BuildSignal(api.DoorEventTypeDoorOpened, swipe.Door, openedAt),
	}
}

func buildForcedDoor(swipe sample.Swipe) []api.GatewayEvent {
	return []api.GatewayEvent{
		sample.BuildSignal(api.DoorEventTypeDoorOpened, swipe.Door, swipe.At),
		sample.BuildSignal(api.DoorEventTypeDoorClosed, swipe.Door, swipe.At),
	}
}

func newSignalBuilder(eventType api.DoorEventType) func(sample.Swipe) []api.GatewayEvent {
	return func(swipe sample.Swipe) []api.GatewayEvent {
		return []api.GatewayEvent{sample.BuildSignal(eventType, swipe.Door, swipe.At)}
	}
}

func describeResult(result api.GatewayEventResult) string {
	switch {
	case result.DenialReason != nil:
		return fmt.Sprintf("%s (%s)", *result.Result, *result.DenialReason)
	case result.Result != nil:
		return string(*result.Result)
	default:
		return "stored"
	}
}

func findDoor(name string) (*sample.Site, sample.Door, error) {
	var knownNames []string
	for _, site := range sample.Sites {
		for _, door := range site.Doors {
			if strings.EqualFold(door.Name, name) {
				return site, door, nil
			}
			knownNames = append(knownNames, door.Name)
		}
	}
	return nil, sample.Door{}, fmt.Errorf("--door must be one of %s; got %q", strings.Join(knownNames, ", "), name)
}

func findPerson(name string) (*sample.Person, error) {
	for _, person := range sample.People {
		if strings.EqualFold(person.FullName, name) {
			return person, nil
		}
	}
	return nil, fmt.Errorf("--person must be the full name of a sample person, got %q", name)
}
