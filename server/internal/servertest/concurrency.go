package servertest

import "sync"

// RunConcurrently starts callCount calls of run at the same moment, and returns their results.
func RunConcurrently[Result any](callCount int, run func(index int) Result) []Result {
	results := make([]Result, callCount)
	start := make(chan struct{})
	var calls sync.WaitGroup
	for index := range callCount {
		calls.Go(func() {
			<-start
			results[index] = run(index)
		})
	}
	close(start)
	calls.Wait()
	return results
}

// CountByStatus returns how many of responses have each status.
func CountByStatus(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
