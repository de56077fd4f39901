#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL on loopback, which TEST_DATABASE_URL names.
# TEST_DATABASE_RESTART is a shell command that crashes that PostgreSQL and starts it again.
set -euo pipefail

bin=${PG_BIN:-$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)}
folder=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
as_owner=""
if ((EUID == 0)); then
	chown postgres "$folder"
	as_owner="runuser -u postgres --"
fi
control="cd / && $as_owner $bin/pg_ctl --silent --wait --pgdata $folder/data --log $folder/log"

trap 'sh -c "$control stop --mode immediate" || true; rm -rf "$folder"' EXIT
sh -c "cd / && $as_owner $bin/initdb --username postgres --auth trust --no-sync --pgdata $folder/data" >/dev/null
sh -c "$control start --options '-p $port -h 127.0.0.1 -k $folder'"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" TEST_DATABASE_RESTART="$control restart --mode immediate" "$@"
