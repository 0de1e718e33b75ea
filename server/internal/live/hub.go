// Package live tells connected devices about pushes, across instances, through PostgreSQL's
// LISTEN and NOTIFY.
package live

import (
	"sync"

	"github.com/google/uuid"
)

// Hub fans a user's notifications out to the subscribers on this instance. The zero Hub is
// ready to use.
type Hub struct {
	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan struct{}]struct{}
}

// Subscribe returns a channel that receives after each change of userID. Changes that
// arrive before the last one was received are coalesced.
func (h *Hub) Subscribe(userID uuid.UUID) (changes <-chan struct{}, unsubscribe func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers == nil {
		h.subscribers = map[uuid.UUID]map[chan struct{}]struct{}{}
	}
	if h.subscribers[userID] == nil {
		h.subscribers[userID] = map[chan struct{}]struct{}{}
	}
	subscriber := make(chan struct{}, 1)
	h.subscribers[userID][subscriber] = struct{}{}

	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[userID], subscriber)
		if len(h.subscribers[userID]) == 0 {
			delete(h.subscribers, userID)
		}
	}
}

func (h *Hub) publish(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signalSubscribers(h.subscribers[userID])
}

func (h *Hub) publishToAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		signalSubscribers(subscribers)
	}
}

func signalSubscribers(subscribers map[chan struct{}]struct{}) {
	for subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
