// Package spool is the gateway's file: undelivered events, device cursors and the rule snapshot.
// Every write is durable when it returns.
package spool

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"sync"
	"time"

	bolt "go.etcd.io/bbolt"
	bolterrors "go.etcd.io/bbolt/errors"
)

// formatVersion changes whenever an older gateway could misread the file.
const formatVersion = "1"

const lockTimeout = time.Second

var (
	metadataBucket = []byte("metadata")
	cursorsBucket  = []byte("cursors")
	peopleBucket   = []byte("people")
	backlogBucket  = []byte("backlog")
	rejectedBucket = []byte("rejected")

	formatVersionKey = []byte("formatVersion")
	configurationKey = []byte("configuration")
)

// Spool is safe for concurrent use. One process can have it open at a time.
type Spool struct {
	database *bolt.DB

	// mutex keeps the fields below consistent with the two queue buckets.
	mutex    sync.Mutex
	counts   map[string]Counts
	heldKeys map[Key]bool
}

// Open opens the spool at path, creating it if necessary.
func Open(path string) (*Spool, error) {
	database, err := bolt.Open(path, 0o600, &bolt.Options{Timeout: lockTimeout})
	if errors.Is(err, bolterrors.ErrTimeout) {
		return nil, fmt.Errorf("spool %s is in use by another process", path)
	}
	if err != nil {
		return nil, fmt.Errorf("open spool %s: %w", path, err)
	}
	spool := &Spool{database: database, counts: map[string]Counts{}, heldKeys: map[Key]bool{}}
	if err := database.Update(spool.initialise); err != nil {
		return nil, errors.Join(fmt.Errorf("open spool %s: %w", path, err), database.Close())
	}
	return spool, nil
}

func (s *Spool) initialise(tx *bolt.Tx) error {
	for _, name := range [][]byte{metadataBucket, cursorsBucket, peopleBucket, backlogBucket, rejectedBucket} {
		if _, err := tx.CreateBucketIfNotExists(name); err != nil {
			return err
		}
	}
	metadata := tx.Bucket(metadataBucket)
	if version := metadata.Get(formatVersionKey); version != nil && string(version) != formatVersion {
		return fmt.Errorf("file has format version %s, but this gateway reads version %s", version, formatVersion)
	}
	if err := metadata.Put(formatVersionKey, []byte(formatVersion)); err != nil {
		return err
	}
	return s.countEntries(tx)
}

// Close releases the file.
func (s *Spool) Close() error {
	return s.database.Close()
}

// LoadCursor decodes the device's cursor into cursor, and leaves it unchanged if there is none.
func (s *Spool) LoadCursor(deviceKey string, cursor any) error {
	return s.database.View(func(tx *bolt.Tx) error {
		return getJSON(tx.Bucket(cursorsBucket), []byte(deviceKey), cursor)
	})
}

// SaveSnapshot stores configuration and changedPeople, which is keyed by person ID. If isComplete,
// it deletes every other person.
func SaveSnapshot[Person any](s *Spool, configuration any, changedPeople map[string]Person, isComplete bool) error {
	return s.database.Update(func(tx *bolt.Tx) error {
		if isComplete {
			if err := tx.DeleteBucket(peopleBucket); err != nil {
				return err
			}
		}
		people, err := tx.CreateBucketIfNotExists(peopleBucket)
		if err != nil {
			return err
		}
		// Unordered inserts into one bbolt transaction take quadratic time.
		for _, personID := range slices.Sorted(maps.Keys(changedPeople)) {
			if err := putJSON(people, []byte(personID), changedPeople[personID]); err != nil {
				return err
			}
		}
		return putJSON(tx.Bucket(metadataBucket), configurationKey, configuration)
	})
}

// LoadSnapshot decodes the stored configuration, if any, and returns the stored people.
func LoadSnapshot[Person any](s *Spool, configuration any) ([]Person, error) {
	var people []Person
	err := s.database.View(func(tx *bolt.Tx) error {
		if err := getJSON(tx.Bucket(metadataBucket), configurationKey, configuration); err != nil {
			return err
		}
		return tx.Bucket(peopleBucket).ForEach(func(_, encoded []byte) error {
			var person Person
			err := json.Unmarshal(encoded, &person)
			people = append(people, person)
			return err
		})
	})
	return people, err
}

func putJSON(bucket *bolt.Bucket, key []byte, value any) error {
	encoded, err := json.Marshal(value)
	if err != nil {
		return err
	}
	return bucket.Put(key, encoded)
}

func getJSON(bucket *bolt.Bucket, key []byte, value any) error {
	encoded := bucket.Get(key)
	if encoded == nil {
		return nil
	}
	return json.Unmarshal(encoded, value)
}
