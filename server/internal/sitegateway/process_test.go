package sitegateway_test

import (
	"bufio"
	"context"
	"io"
	"log"
	"log/slog"
	"os"
	"os/exec"
	"strings"
	"sync"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/sitegateway"
)

const gatewayProcessVariable = "LINTEL_TEST_GATEWAY_PROCESS"

// TestMain lets the test binary run as a gateway, so that a test can kill a real process.
func TestMain(m *testing.M) {
	if os.Getenv(gatewayProcessVariable) == "" {
		os.Exit(m.Run())
	}
	// Standard input closes if the parent dies first.
	ctx, cancel := context.WithCancel(context.Background())
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		cancel()
	}()
	options := env.Must(env.ParseAs[sitegateway.Options]())
	options.Timing, options.Logger = testTiming, slog.New(slog.NewTextHandler(os.Stdout, nil))
	log.Fatal(sitegateway.Run(ctx, options))
}

type gatewayProcess struct {
	admsAddress string
	kill        func()
}

func (s *site) startGatewayProcess() *gatewayProcess {
	command := exec.Command(os.Args[0])
	command.Env = append(os.Environ(), gatewayProcessVariable+"=1", "ADMS_LISTEN_ADDRESS=127.0.0.1:0",
		"SERVER_URL="+s.options.ServerURL, "GATEWAY_KEY="+s.options.GatewayKey, "SPOOL_PATH="+s.options.SpoolPath)
	command.Stderr = os.Stderr
	_, err := command.StdinPipe()
	require.NoError(s.t, err)
	logOutput, err := command.StdoutPipe()
	require.NoError(s.t, err)
	require.NoError(s.t, command.Start())
	process := &gatewayProcess{kill: sync.OnceFunc(func() {
		require.NoError(s.t, command.Process.Kill())
		require.Error(s.t, command.Wait())
	})}
	s.t.Cleanup(process.kill)

	for lines := bufio.NewScanner(logOutput); process.admsAddress == ""; {
		require.True(s.t, lines.Scan(), "gateway exited before it listened")
		_, process.admsAddress, _ = strings.Cut(lines.Text(), "admsAddress=")
	}
	go func() { _, _ = io.Copy(io.Discard, logOutput) }()
	return process
}
