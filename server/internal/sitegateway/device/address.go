package device

import (
	"fmt"
	"net/netip"
)

// ParseAddress parses the IP address of a single device, with an optional port.
func ParseAddress(address string, defaultPort uint16) (netip.AddrPort, error) {
	addressAndPort, err := netip.ParseAddrPort(address)
	if err != nil {
		ip, err := netip.ParseAddr(address)
		if err != nil {
			return netip.AddrPort{}, fmt.Errorf("%w: address %q is not an IP address", FaultMisconfigured, address)
		}
		addressAndPort = netip.AddrPortFrom(ip, defaultPort)
	}
	// IsGlobalUnicast includes private ranges, and excludes broadcast and link-local addresses.
	if ip := addressAndPort.Addr(); !ip.IsGlobalUnicast() && !ip.IsLoopback() {
		return netip.AddrPort{}, fmt.Errorf("%w: address %q is not a unicast address", FaultMisconfigured, address)
	}
	return addressAndPort, nil
}
