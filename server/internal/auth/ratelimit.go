package auth

import (
	"context"
	"fmt"
	"math"
	"net/netip"
	"time"
)

// Limit allows Count events in a fixed Window that starts with the first event.
type Limit struct {
	Count  int
	Window time.Duration
}

// Limits holds the sign-in rate limits.
type Limits struct {
	RequestsPerEmail  Limit
	RequestsPerClient Limit
	FailuresPerEmail  Limit
	FailuresPerClient Limit
}

// DefaultLimits bounds the chance of guessing an address's code at 1 in 50,000 a day.
func DefaultLimits() Limits {
	return Limits{
		RequestsPerEmail:  Limit{Count: 10, Window: time.Hour},
		RequestsPerClient: Limit{Count: 30, Window: time.Hour},
		FailuresPerEmail:  Limit{Count: 20, Window: 24 * time.Hour},
		FailuresPerClient: Limit{Count: 30, Window: time.Hour},
	}
}

// RateLimitError reports an exhausted Limit.
type RateLimitError struct {
	RetryAfterSeconds int
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("too many attempts; retry after %d seconds", e.RetryAfterSeconds)
}

// quota is a Limit applied to one address or client, which is stored only as a hash.
type quota struct {
	keyHash []byte
	limit   Limit
}

// consumeQuotas counts one event against each quota, and stops at the first exhausted one.
func (s *Service) consumeQuotas(ctx context.Context, quotas []quota) error {
	now := s.Now()
	for _, quota := range quotas {
		var window struct {
			EventCount int
			ExpiresAt  time.Time
		}
		err := s.DB.WithContext(ctx).Raw(`
			INSERT INTO rate_limits AS stored (key_hash, event_count, expires_at) VALUES (decode(@key, 'hex'), 1, @expiry)
			ON CONFLICT (key_hash) DO UPDATE SET
				event_count = CASE WHEN stored.expires_at <= @now THEN 1 ELSE stored.event_count + 1 END,
				expires_at = CASE WHEN stored.expires_at <= @now THEN excluded.expires_at ELSE stored.expires_at END
			RETURNING event_count, expires_at`,
			map[string]any{"key": fmt.Sprintf("%x", quota.keyHash), "now": now, "expiry": now.Add(quota.limit.Window)},
		).Scan(&window).Error
		if err != nil {
			return fmt.Errorf("count a rate-limited event: %w", err)
		}
		if window.EventCount > quota.limit.Count {
			return &RateLimitError{RetryAfterSeconds: max(1, int(math.Ceil(window.ExpiresAt.Sub(now).Seconds())))}
		}
	}
	return nil
}

// refundQuotas takes back an event that consumeQuotas counted.
func (s *Service) refundQuotas(ctx context.Context, quotas []quota) error {
	for _, quota := range quotas {
		err := s.DB.WithContext(ctx).
			Exec("UPDATE rate_limits SET event_count = event_count - 1 WHERE key_hash = ? AND event_count > 0", quota.keyHash).Error
		if err != nil {
			return fmt.Errorf("refund a rate-limited event: %w", err)
		}
	}
	return nil
}

// getClientKey groups IPv6 addresses by /64, the prefix that one subscriber controls.
func getClientKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
