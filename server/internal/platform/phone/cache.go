package phone

import (
	"runtime"
	"sync"
)

// Input holds the arguments of Normalise.
type Input struct {
	Text        string
	CountryCode string
}

// Cache holds the E.164 forms of valid numbers. A nil Cache is empty.
type Cache map[Input]string

// BuildCache normalises inputs on every core. Parsing is the slowest check of a large import.
func BuildCache(inputs []Input) Cache {
	numbers := make([]string, len(inputs))
	workerCount := min(len(inputs), runtime.GOMAXPROCS(0))
	var workers sync.WaitGroup
	for firstIndex := range workerCount {
		workers.Go(func() {
			for index := firstIndex; index < len(inputs); index += workerCount {
				// An invalid number gets its refusal from Cache.NormaliseOptional.
				numbers[index], _ = Normalise(inputs[index].Text, inputs[index].CountryCode)
			}
		})
	}
	workers.Wait()

	cache := make(Cache, len(inputs))
	for index, number := range numbers {
		if number != "" {
			cache[inputs[index]] = number
		}
	}
	return cache
}

// NormaliseOptional returns the same result as the package's function of that name.
func (c Cache) NormaliseOptional(text *string, countryCode string) (*string, error) {
	if text != nil {
		if number, found := c[Input{*text, countryCode}]; found {
			return &number, nil
		}
	}
	return NormaliseOptional(text, countryCode)
}
