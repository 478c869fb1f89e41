#!/bin/sh
# Runs a command in a private network namespace. Janus gathers no candidates on `lo`, so the namespace also has
# 127.0.0.1 on a second interface. It has no route, so no audio packet leaves it.
exec unshare --map-root-user --net sh -ec '
    ip link set lo up
    ip link add voice0 type ifb
    ip address add 127.0.0.1/32 dev voice0
    ip link set voice0 up
    exec "$@"
' sh "$@"
