// Command devserver runs the sync server for development. It needs only PostgreSQL.
package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"

	"kithbook/server/internal/dev/devserver"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	isThrowaway := flag.Bool("throwaway", false, "use a new database and photo directory, and remove both on exit")
	exitsWithStdin := flag.Bool("exit-with-stdin", false, "shut down when standard input closes, since go run does not forward signals")
	flag.Parse()
	gin.SetMode(gin.ReleaseMode)

	// A parent that has exited must not kill the process, through a closed pipe, before it cleans up.
	signal.Ignore(syscall.SIGPIPE)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer stop()
	if *exitsWithStdin {
		go func() {
			_, _ = io.Copy(io.Discard, os.Stdin)
			stop()
		}()
	}
	return devserver.Run(ctx, devserver.Options{Environment: env.ToMap(os.Environ()), IsThrowaway: *isThrowaway, Output: os.Stdout})
}
