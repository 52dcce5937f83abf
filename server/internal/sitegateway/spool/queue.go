package spool

import (
	"encoding/binary"
	"encoding/json"
	"fmt"
	"maps"

	bolt "go.etcd.io/bbolt"

	"lintel/server/internal/sitegateway/device"
)

// Key orders the backlog: alarm inputs first, then everything else, each in order of arrival.
type Key uint64

const ordinaryPriorityBit Key = 1 << 63

func (k Key) encode() []byte {
	return binary.BigEndian.AppendUint64(nil, uint64(k))
}

// Entry is an event that the server has not stored yet.
type Entry struct {
	Key Key `json:"-"`
	device.Event
	// IsDecidedByGateway marks a Result that the gateway enforced, as opposed to the device.
	IsDecidedByGateway bool   `json:"isDecidedByGateway,omitempty"`
	DenialReason       string `json:"denialReason,omitempty"`
	Warning            string `json:"warning,omitempty"`
}

// Counts is the number of one door's entries in each queue.
type Counts struct {
	Backlog  int
	Rejected int
}

// AppendEvents stores events and, unless it is nil, the device's cursor, atomically.
func (s *Spool) AppendEvents(deviceKey string, events []device.Event, cursor any) error {
	entries := make([]Entry, len(events))
	for index, event := range events {
		entries[index].Event = event
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.appendEntries(deviceKey, entries, cursor)
}

// AppendHeld stores an entry whose result is still being decided. ListBacklog stops before it until
// it is released or deleted, or the spool is reopened.
func (s *Spool) AppendHeld(deviceKey string, entry Entry, cursor any) (Entry, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	entries := []Entry{entry}
	if err := s.appendEntries(deviceKey, entries, cursor); err != nil {
		return Entry{}, err
	}
	s.heldKeys[entries[0].Key] = true
	return entries[0], nil
}

// ReleaseHeld replaces a held entry, and releases it even if that fails.
func (s *Spool) ReleaseHeld(entry Entry) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.heldKeys, entry.Key)
	return s.database.Update(func(tx *bolt.Tx) error {
		return putJSON(tx.Bucket(backlogBucket), entry.Key.encode(), entry)
	})
}

// ListBacklog returns up to limit entries in the order in which to send them.
func (s *Spool) ListBacklog(limit int) ([]Entry, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var entries []Entry
	err := s.database.View(func(tx *bolt.Tx) error {
		return scanEntries(tx.Bucket(backlogBucket), func(entry Entry) bool {
			if s.heldKeys[entry.Key] {
				return false
			}
			entries = append(entries, entry)
			return len(entries) < limit
		})
	})
	return entries, err
}

// Acknowledge removes delivered from the backlog, and moves rejected to the rejected queue.
func (s *Spool) Acknowledge(delivered, rejected []Entry) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, entry := range delivered {
		delete(s.heldKeys, entry.Key)
	}
	err := s.database.Update(func(tx *bolt.Tx) error {
		for _, entry := range delivered {
			if err := tx.Bucket(backlogBucket).Delete(entry.Key.encode()); err != nil {
				return err
			}
		}
		return moveEntries(tx.Bucket(backlogBucket), tx.Bucket(rejectedBucket), rejected)
	})
	if err != nil {
		return fmt.Errorf("acknowledge %d spool entries: %w", len(delivered)+len(rejected), err)
	}
	s.addCounts(delivered, Counts{Backlog: -1})
	s.addCounts(rejected, Counts{Backlog: -1, Rejected: 1})
	return nil
}

// RequeueRejected returns the rejected entries to their positions in the backlog.
func (s *Spool) RequeueRejected() error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var entries []Entry
	err := s.database.Update(func(tx *bolt.Tx) error {
		err := scanEntries(tx.Bucket(rejectedBucket), func(entry Entry) bool {
			entries = append(entries, entry)
			return true
		})
		if err != nil {
			return err
		}
		return moveEntries(tx.Bucket(rejectedBucket), tx.Bucket(backlogBucket), entries)
	})
	if err != nil {
		return fmt.Errorf("requeue rejected spool entries: %w", err)
	}
	s.addCounts(entries, Counts{Backlog: 1, Rejected: -1})
	return nil
}

// CountByDoor returns the queue lengths by door ID.
func (s *Spool) CountByDoor() map[string]Counts {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return maps.Clone(s.counts)
}

// CountBacklog returns the number of entries that are waiting to be sent.
func (s *Spool) CountBacklog() int {
	entryCount := 0
	for _, counts := range s.CountByDoor() {
		entryCount += counts.Backlog
	}
	return entryCount
}

func (s *Spool) appendEntries(deviceKey string, entries []Entry, cursor any) error {
	if len(entries) == 0 && cursor == nil {
		return nil
	}
	err := s.database.Update(func(tx *bolt.Tx) error {
		backlog := tx.Bucket(backlogBucket)
		for index := range entries {
			sequence, err := backlog.NextSequence()
			if err != nil {
				return err
			}
			entry := &entries[index]
			entry.Key = Key(sequence)
			if !entry.IsAlarmInput() {
				entry.Key |= ordinaryPriorityBit
			}
			if err := putJSON(backlog, entry.Key.encode(), entry); err != nil {
				return err
			}
		}
		if cursor == nil {
			return nil
		}
		return putJSON(tx.Bucket(cursorsBucket), []byte(deviceKey), cursor)
	})
	if err != nil {
		return fmt.Errorf("spool %d events of device %s: %w", len(entries), deviceKey, err)
	}
	s.addCounts(entries, Counts{Backlog: 1})
	return nil
}

func (s *Spool) countEntries(tx *bolt.Tx) error {
	for name, increment := range map[string]Counts{string(backlogBucket): {Backlog: 1}, string(rejectedBucket): {Rejected: 1}} {
		err := scanEntries(tx.Bucket([]byte(name)), func(entry Entry) bool {
			s.addCounts([]Entry{entry}, increment)
			return true
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Spool) addCounts(entries []Entry, increment Counts) {
	for _, entry := range entries {
		counts := s.counts[entry.DoorID]
		s.counts[entry.DoorID] = Counts{Backlog: counts.Backlog + increment.Backlog, Rejected: counts.Rejected + increment.Rejected}
	}
}

// scanEntries calls visit in key order until it returns false.
func scanEntries(bucket *bolt.Bucket, visit func(Entry) bool) error {
	cursor := bucket.Cursor()
	for key, encoded := cursor.First(); key != nil; key, encoded = cursor.Next() {
		entry := Entry{Key: Key(binary.BigEndian.Uint64(key))}
		if err := json.Unmarshal(encoded, &entry); err != nil {
			return fmt.Errorf("decode spool entry key=%d: %w", entry.Key, err)
		}
		if !visit(entry) {
			break
		}
	}
	return nil
}

func moveEntries(source, destination *bolt.Bucket, entries []Entry) error {
	for _, entry := range entries {
		if err := source.Delete(entry.Key.encode()); err != nil {
			return err
		}
		if err := putJSON(destination, entry.Key.encode(), entry); err != nil {
			return err
		}
	}
	return nil
}
