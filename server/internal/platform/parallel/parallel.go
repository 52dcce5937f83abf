// Package parallel spreads work over goroutines.
package parallel

import (
	"fmt"
	"runtime"
	"runtime/debug"
	"sync"
)

// Map is MapWithWorkers for CPU-bound work, with a worker for each core.
func Map[Input, Result any](inputs []Input, convert func(Input) Result) []Result {
	return MapWithWorkers(runtime.GOMAXPROCS(0), inputs, convert)
}

// MapWithWorkers returns convert's result for each of inputs, in their order. convert is called concurrently.
// Its panic is raised in the caller's goroutine, where it fails one request and not the process.
func MapWithWorkers[Input, Result any](maxWorkerCount int, inputs []Input, convert func(Input) Result) []Result {
	if len(inputs) == 1 {
		return []Result{convert(inputs[0])}
	}
	results := make([]Result, len(inputs))
	workerCount := min(len(inputs), maxWorkerCount)
	panicMessages := make(chan string, workerCount)
	var workers sync.WaitGroup
	for firstIndex := range workerCount {
		workers.Go(func() {
			defer func() {
				if value := recover(); value != nil {
					panicMessages <- fmt.Sprintf("%v\n%s", value, debug.Stack())
				}
			}()
			for index := firstIndex; index < len(inputs); index += workerCount {
				results[index] = convert(inputs[index])
			}
		})
	}
	workers.Wait()
	if len(panicMessages) > 0 {
		panic(<-panicMessages)
	}
	return results
}
