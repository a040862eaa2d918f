#!/bin/sh
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on a free loopback port.
set -eu

[ $# -gt 0 ] || { echo "Usage: $0 <command> [argument...]" >&2; exit 2; }

# Debian keeps the server's programs off the PATH.
bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1)
[ -x "$bin/initdb" ] || bin=$(dirname "$(command -v initdb || echo .)")
[ -x "$bin/initdb" ] || { echo "PostgreSQL's initdb was not found. Install postgresql." >&2; exit 1; }

folder=$(mktemp -d)
# PostgreSQL refuses to run as root.
as_owner=
if [ "$(id -u)" = 0 ]; then
  chown nobody "$folder"
  as_owner='runuser -u nobody --'
fi
postgres() { (cd "$folder" && program=$1 && shift && $as_owner "$bin/$program" -D data "$@" >/dev/null); }

trap 'postgres pg_ctl stop -m immediate || true; rm -rf "$folder"' EXIT
trap 'exit 130' INT TERM

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
postgres initdb -U diary -A trust -E UTF8 --locale=C --no-sync
postgres pg_ctl start -w -l log -o "-p $port -h 127.0.0.1 -k $folder"

TEST_DATABASE_URL="postgres://diary@127.0.0.1:$port/postgres" "$@"
