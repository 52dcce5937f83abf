package devicesim

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"sync"
	"time"
)

const admsUploadSize = 200

var (
	admsCommandPattern = regexp.MustCompile(`(?m)^C:(\d+):(.+)$`)
	admsQueryPattern   = regexp.MustCompile(`^DATA QUERY ATTLOG StartTime=(.{19})\tEndTime=(.{19})$`)
)

// Punch is a person identified by a terminal. Time is in the terminal's zone.
type Punch struct {
	UserID string
	Time   time.Time
	IsExit bool
}

// ADMSTerminal is a ZKTeco attendance terminal. It is the HTTP client.
type ADMSTerminal struct {
	serial string

	mutex         sync.Mutex
	punches       []Punch
	uploadedCount int
	hasSession    bool
}

// NewADMSTerminal returns a terminal with an empty log.
func NewADMSTerminal(serial string) *ADMSTerminal {
	return &ADMSTerminal{serial: serial}
}

// AddPunch appends to the log.
func (t *ADMSTerminal) AddPunch(punch Punch) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.punches = append(t.punches, punch)
}

// MarkUploaded makes the terminal treat its log as delivered, so that only a query returns it.
func (t *ADMSTerminal) MarkUploaded() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.uploadedCount = len(t.punches)
}

// Synchronise runs one cycle against the gateway at address: a handshake if the last cycle failed,
// the upload of new punches, and a poll for commands.
func (t *ADMSTerminal) Synchronise(ctx context.Context, address string) error {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	err := t.runCycle(ctx, address)
	t.hasSession = err == nil
	return err
}

func (t *ADMSTerminal) runCycle(ctx context.Context, address string) error {
	if !t.hasSession {
		if _, err := t.sendRequest(ctx, http.MethodGet, address, "cdata?options=all&pushver=2.4.1&", ""); err != nil {
			return err
		}
	}
	if err := t.uploadPunches(ctx, address, t.punches[t.uploadedCount:]); err != nil {
		return err
	}
	t.uploadedCount = len(t.punches)

	reply, err := t.sendRequest(ctx, http.MethodGet, address, "getrequest?", "")
	if err != nil {
		return err
	}
	for _, command := range admsCommandPattern.FindAllStringSubmatch(reply, -1) {
		if query := admsQueryPattern.FindStringSubmatch(command[2]); query != nil {
			if err := t.uploadPunches(ctx, address, t.findPunches(query[1], query[2])); err != nil {
				return err
			}
		}
		if _, err := t.sendRequest(ctx, http.MethodPost, address, "devicecmd?", "ID="+command[1]+"&Return=0&CMD=DATA\n"); err != nil {
			return err
		}
	}
	return nil
}

func (t *ADMSTerminal) findPunches(start, end string) []Punch {
	return slices.DeleteFunc(slices.Clone(t.punches), func(punch Punch) bool {
		wallTime := punch.Time.Format(time.DateTime)
		return wallTime < start || wallTime > end
	})
}

func (t *ADMSTerminal) uploadPunches(ctx context.Context, address string, punches []Punch) error {
	for chunk := range slices.Chunk(punches, admsUploadSize) {
		var body strings.Builder
		for _, punch := range chunk {
			state := 0
			if punch.IsExit {
				state = 1
			}
			fmt.Fprintf(&body, "%s\t%s\t%d\t1\t\t0\t0\t\r\n", punch.UserID, punch.Time.Format(time.DateTime), state)
		}
		if _, err := t.sendRequest(ctx, http.MethodPost, address, "cdata?table=ATTLOG&Stamp=9999&", body.String()); err != nil {
			return err
		}
	}
	return nil
}

func (t *ADMSTerminal) sendRequest(ctx context.Context, method, address, pathAndQuery, body string) (string, error) {
	url := "http://" + address + "/iclock/" + pathAndQuery + "SN=" + t.serial
	request, err := http.NewRequestWithContext(ctx, method, url, strings.NewReader(body))
	if err != nil {
		return "", err
	}
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("%s %s: status %d", method, url, response.StatusCode)
	}
	reply, err := io.ReadAll(response.Body)
	return string(reply), err
}
