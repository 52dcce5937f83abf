package adms

import (
	"errors"
	"io"
	"net/http"
	"net/netip"
	"strings"

	"lintel/server/internal/sitegateway/device"
)

var errUnknownRoute = errors.New("unknown route")

// ServeHTTP answers a terminal. Any status other than 200 makes it keep its records and retry.
func (d *Driver) ServeHTTP(response http.ResponseWriter, request *http.Request) {
	if request.URL.Path == downloadPath {
		d.serveDownload(response, request)
		return
	}
	approved := d.authoriseTerminal(request)
	if approved == nil {
		http.Error(response, "terminal is not approved", http.StatusForbidden)
		return
	}
	reply, err := approved.handleRequest(request)
	switch {
	case errors.Is(err, errUnknownRoute):
		http.NotFound(response, request)
	case errors.Is(err, device.FaultUnsupportedMode):
		approved.sink.ReportFault(device.FaultUnsupportedMode)
		http.Error(response, "only attendance push is supported", http.StatusNotImplemented)
	case err != nil:
		d.logger.Error("handle ADMS request", "serial", approved.target.ID, "error", err)
		http.Error(response, "records were not stored", http.StatusInternalServerError)
	default:
		approved.sink.ReportContact(nil)
		response.Header().Set("Content-Type", "text/plain")
		// The terminal sets its clock from this header and the handshake's TimeZone.
		response.Header().Set("Date", approved.sink.Now().UTC().Format(http.TimeFormat))
		_, _ = io.WriteString(response, reply) // A terminal that misses the reply sends again.
	}
}

// authoriseTerminal returns nil unless both the serial number and the source address are approved.
func (d *Driver) authoriseTerminal(request *http.Request) *terminal {
	serial := request.URL.Query().Get("SN")
	if ValidateSerial(serial) != nil {
		return nil
	}
	source := parseHost(request.RemoteAddr)
	candidate := d.findTerminal(serial)
	if candidate != nil && candidate.address == source {
		return candidate
	}
	if candidate != nil {
		candidate.sink.ReportFault(device.FaultWrongAddress)
	}
	d.logger.Warn("refused unapproved ADMS terminal", "serial", serial, "address", source)
	return nil
}

func (t *terminal) handleRequest(request *http.Request) (string, error) {
	query := request.URL.Query()
	table := query.Get("table")
	// eSSL firmware appends ".aspx".
	route := request.Method + " " + strings.TrimSuffix(request.URL.Path, ".aspx")
	switch {
	case query.Get("DeviceType") == "acc" || table == "rtlog" || route == "POST /iclock/registry":
		return "", device.FaultUnsupportedMode
	case route == "GET /iclock/cdata":
		return t.startSession(), nil
	case route == "GET /iclock/getrequest":
		return t.takeCommands(request.Context())
	case route == "GET /iclock/ping":
		return "OK", nil
	case route == "POST /iclock/devicecmd":
		return "OK", t.completeCommands(request.Context(), request.Body)
	case route == "POST /iclock/cdata" && strings.EqualFold(table, "ATTLOG"):
		return t.storePunches(request.Context(), request.Body, query.Get("Stamp"))
	case route == "POST /iclock/cdata" && table != "", route == "POST /iclock/fdata":
		// Templates, photos, passwords and operation logs are neither parsed nor logged.
		_, err := io.Copy(io.Discard, request.Body)
		return "OK", err
	default:
		return "", errUnknownRoute
	}
}

// parseHost returns the zero address, which matches no terminal, if hostAndPort is malformed.
func parseHost(hostAndPort string) netip.Addr {
	address, _ := netip.ParseAddrPort(hostAndPort)
	return address.Addr().Unmap()
}
