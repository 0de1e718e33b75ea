// Package clock provides a clock that development routes and tests can shift.
package clock

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset. The zero Clock has no offset.
type Clock struct {
	offset atomic.Int64
}

// Now returns the shifted time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// SetOffset replaces the offset.
func (c *Clock) SetOffset(offset time.Duration) {
	c.offset.Store(int64(offset))
}
