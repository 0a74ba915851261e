# MediaMTX 1.17 for Dayroll. docs/live.md lists the values to override for a deployment.
authMethod: http
authHTTPAddress: https://example.invalid/api/live.authorizeStream
# The hook also checks the control token of requests to the control API and the playback server.
authHTTPExclude: []

api: true
apiAddress: 127.0.0.1:9997
playback: true
playbackAddress: 127.0.0.1:9996

webrtc: true
webrtcAddress: 127.0.0.1:8889
webrtcLocalUDPAddress: 127.0.0.1:8189
webrtcIPsFromInterfaces: false
webrtcAdditionalHosts: [127.0.0.1]
webrtcICEServers2: []

rtsp: false
rtmp: false
hls: false
srt: false

pathDefaults:
  record: true
  recordFormat: fmp4
  recordPath: ./recordings/%path/%Y-%m-%d_%H-%M-%S-%f
  # The functions delete recordings. This removes whatever they could not reach.
  recordDeleteAfter: 26h

paths:
  all_others:
