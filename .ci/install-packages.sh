# Sourced by .ci/run. Node, Java, the Firebase CLI and micromamba are expected on PATH.

DEBIAN_PACKAGES=(chromium curl ffmpeg)
CONDA_PACKAGES=(mediamtx seaweedfs)

install_packages() {
  if ! dpkg --status "${DEBIAN_PACKAGES[@]}" >/dev/null 2>&1; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${DEBIAN_PACKAGES[@]}" >/dev/null
  fi
  micromamba create --yes --quiet --prefix "$work_directory/conda" --override-channels --channel conda-forge "${CONDA_PACKAGES[@]}"
  server_directory=$work_directory/conda/bin
}
