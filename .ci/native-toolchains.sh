# shellcheck shell=bash
# Installs what `npm run test:native` needs and puts it on PATH.
# Source this file as root on Debian 12 with micromamba. A second run installs nothing.

NATIVE_TOOLCHAINS_DIR="${NATIVE_TOOLCHAINS_DIR:-/opt/noonmark-toolchains}"

install_host_packages() {
  local packages=(bubblewrap debootstrap libxml2-utils tzdata)
  dpkg -s "${packages[@]}" >/dev/null 2>&1 && return
  apt-get update -qq &&
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${packages[@]}" >/dev/null
}

# Debian 12 has no Swift package, and the one in Debian 13 needs a newer glibc.
install_swift() {
  local root_dir="$NATIVE_TOOLCHAINS_DIR/swift" mirror_url
  [ -x "$NATIVE_TOOLCHAINS_DIR/bin/swiftc" ] && return
  apt-get update -qq || return
  mirror_url="$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | sed -n 1p)"
  rm -rf "$root_dir"
  mkdir -p "$root_dir" "$NATIVE_TOOLCHAINS_DIR/bin"
  # The private mount namespace discards debootstrap's mounts, also when it fails.
  unshare --mount debootstrap --variant=minbase trixie "$root_dir" "$mirror_url" >/dev/null &&
    DEBIAN_FRONTEND=noninteractive chroot "$root_dir" apt-get install -y -qq \
      --no-install-recommends swiftlang libc6-dev libstdc++-14-dev >/dev/null &&
    write_swiftc_wrapper "$root_dir"
}

# The compiler sees Debian 13's /usr. Its output names that system's loader and libraries directly,
# including those that only Foundation needs, so it runs on the host.
write_swiftc_wrapper() {
  local root_dir="$1" wrapper_path="$NATIVE_TOOLCHAINS_DIR/bin/swiftc" loader_path core_path
  loader_path="$(realpath "$root_dir"/usr/lib/*-linux-gnu/ld-linux-*.so.*)" || return
  core_path="$(find "$root_dir/usr" -type f -name libswiftCore.so -print -quit)"
  cat >"$wrapper_path" <<WRAPPER
#!/bin/sh
exec bwrap --dev-bind / / --ro-bind "$root_dir/usr" /usr --ro-bind "$root_dir/etc" /etc \\
  /usr/bin/swiftc "\$@" -Xlinker --dynamic-linker="$loader_path" \\
  -Xlinker --disable-new-dtags -Xlinker -rpath="${loader_path%/*}:${core_path%/*}" \\
  -Xlinker --no-as-needed -lstdc++ -lm -lgcc_s
WRAPPER
  chmod +x "$wrapper_path"
}

install_kotlin() {
  [ -x "$NATIVE_TOOLCHAINS_DIR/kotlin/bin/ktlint" ] && return
  micromamba create -y -q -p "$NATIVE_TOOLCHAINS_DIR/kotlin" -c conda-forge \
    kotlin=2.3.20 ktlint=1.8.0
}

install_host_packages && install_swift && install_kotlin || return

# The kotlinc and ktlint launchers need both variables.
export CONDA_PREFIX="$NATIVE_TOOLCHAINS_DIR/kotlin"
export JAVA_HOME="$CONDA_PREFIX/lib/jvm"
export PATH="$NATIVE_TOOLCHAINS_DIR/bin:$PATH:$CONDA_PREFIX/bin"
