// Package faults_test runs the production binaries as child processes on loopback ports, and checks
// what survives a crash, a dropped database connection, a shutdown and a second instance.
package faults_test

import (
	"log"
	"os"
	"os/exec"
	"testing"
)

var binaryDirectory string

func TestMain(m *testing.M) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "lintel-binaries-"); err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(binaryDirectory)
	build := exec.Command("go", "build", "-ldflags=-w", "-buildvcs=false", "-o", binaryDirectory, "lintel/server/cmd/...")
	if output, err := build.CombinedOutput(); err != nil {
		log.Panicf("build binaries: %v\n%s", err, output)
	}
	m.Run()
}
