# Sourced by .ci/run. Starts the real servers for `npm run test:adapters` on loopback, and exports their addresses.

server_pids=()

wait_until() {
  for _ in $(seq 120); do
    "$@" >/dev/null 2>&1 && return
    sleep 1
  done
  echo "Timed out after 120 s waiting for: $*" >&2
  tail -n 30 "$work_directory"/*.log >&2
  return 1
}

put_object_store_path() {
  curl --fail --silent --request PUT --data-binary "${2:-}" --aws-sigv4 "aws:amz:$OBJECT_STORE_REGION:s3" \
    --header "x-amz-content-sha256: UNSIGNED-PAYLOAD" --header "Content-Type: application/octet-stream" \
    --user "$OBJECT_STORE_ACCESS_KEY_ID:$OBJECT_STORE_SECRET_ACCESS_KEY" "$OBJECT_STORE_ENDPOINT/$1"
}

start_seaweedfs() {
  export OBJECT_STORE_ENDPOINT=http://127.0.0.1:19333 OBJECT_STORE_REGION=us-east-1 OBJECT_STORE_BUCKET=dayroll
  export OBJECT_STORE_ACCESS_KEY_ID=ci OBJECT_STORE_SECRET_ACCESS_KEY=$RANDOM$RANDOM$RANDOM
  mkdir "$work_directory/seaweedfs"
  AWS_ACCESS_KEY_ID=$OBJECT_STORE_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$OBJECT_STORE_SECRET_ACCESS_KEY \
    "$server_directory/weed" server -dir="$work_directory/seaweedfs" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
    -master.port=19330 -volume.port=19331 -filer.port=19332 -s3 -s3.port=19333 -s3.port.iceberg=0 \
    -master.volumeSizeLimitMB=256 -master.telemetry=false -volume.preStopSeconds=0 >"$work_directory/seaweedfs.log" 2>&1 &
  server_pids+=($!)
  wait_until put_object_store_path "$OBJECT_STORE_BUCKET"
  # Until a volume is ready, a PUT returns 500.
  wait_until put_object_store_path "$OBJECT_STORE_BUCKET/ready" ready
}

start_mediamtx() {
  export LIVE_STREAM_URL=http://127.0.0.1:19340 LIVE_CONTROL_URL=http://127.0.0.1:19341 LIVE_PLAYBACK_URL=http://127.0.0.1:19342
  export LIVE_HOOK_URL=http://127.0.0.1:19343/live.authorizeStream
  LIVE_CONTROL_TOKEN=$(node -p 'crypto.randomUUID()')
  export LIVE_CONTROL_TOKEN
  MTX_AUTHHTTPADDRESS=$LIVE_HOOK_URL MTX_WEBRTCADDRESS=${LIVE_STREAM_URL#http://} MTX_APIADDRESS=${LIVE_CONTROL_URL#http://} \
    MTX_PLAYBACKADDRESS=${LIVE_PLAYBACK_URL#http://} MTX_WEBRTCLOCALUDPADDRESS=127.0.0.1:19344 \
    MTX_PATHDEFAULTS_RECORDPATH="$work_directory/recordings/%path/%Y-%m-%d_%H-%M-%S-%f" \
    "$server_directory/mediamtx" docs/mediamtx.yml >"$work_directory/mediamtx.log" 2>&1 &
  server_pids+=($!)
  wait_until curl --silent "$LIVE_CONTROL_URL"
}

start_servers() {
  start_mediamtx
  start_seaweedfs
}

stop_servers() {
  for pid in "${server_pids[@]}"; do
    kill -KILL "$pid" && wait "$pid" 2>/dev/null || true
  done
  server_pids=()
}
