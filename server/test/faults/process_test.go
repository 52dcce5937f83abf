package faults_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/servertest"
)

var problemLinePattern = regexp.MustCompile(`(?m)^([^{].*|.*"level":"(WARN|ERROR)".*)$`)

// process is a running binary whose standard output and error go to a file.
type process struct {
	// waitForExit returns nil for exit status 0.
	waitForExit func() error

	t       *testing.T
	command *exec.Cmd
	logPath string
}

// startProcess passes only the given environment, so that no real mail or SMS setting is inherited.
func startProcess(t *testing.T, binaryName, subcommand string, environment ...string) *process {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), binaryName+".log"))
	require.NoError(t, err)
	defer logFile.Close()
	command := exec.CommandContext(t.Context(), filepath.Join(binaryDirectory, binaryName), subcommand)
	command.Env, command.Stdout, command.Stderr = environment, logFile, logFile
	require.NoError(t, command.Start())

	p := &process{waitForExit: sync.OnceValue(command.Wait), t: t, command: command, logPath: logFile.Name()}
	t.Cleanup(func() {
		_ = p.waitForExit() // The end of t.Context has killed it.
		if t.Failed() {
			t.Logf("%s logged: %q", binaryName, problemLinePattern.FindAllString(p.readLog(), 20))
		}
	})
	return p
}

func (p *process) readLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}

// waitForLog returns the submatches of the first log text that matches pattern.
func (p *process) waitForLog(pattern string) (submatches []string) {
	p.t.Helper()
	compiled := regexp.MustCompile(pattern)
	servertest.WaitUntil(p.t, "the log matches "+pattern, func() bool {
		submatches = compiled.FindStringSubmatch(p.readLog())
		return submatches != nil
	})
	return submatches
}

func (p *process) kill() {
	require.NoError(p.t, p.command.Process.Kill())
	require.Error(p.t, p.waitForExit())
}

func (p *process) sendSignal(signal os.Signal) {
	require.NoError(p.t, p.command.Process.Signal(signal))
}
