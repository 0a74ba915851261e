const { withMainApplication } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate()';
const AUDIO_SETUP = `
    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().audioDeviceModule =
      org.webrtc.audio.JavaAudioDeviceModule.builder(this)
        .setAudioAttributes(
          android.media.AudioAttributes.Builder()
            .setUsage(android.media.AudioAttributes.USAGE_MEDIA)
            .setContentType(android.media.AudioAttributes.CONTENT_TYPE_SPEECH)
            .build()
        )
        .setEnableVolumeLogger(false)
        .createAudioDeviceModule()`;

/** A config plugin that plays live audio on Android's media stream. WebRTC's default is the voice-call stream. */
module.exports = function withMediaAudioStream(config) {
  return withMainApplication(config, (modConfig) => {
    const { contents, path } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`${path} does not contain "${ANCHOR}"`);
    if (!contents.includes(AUDIO_SETUP))
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + AUDIO_SETUP);
    return modConfig;
  });
};
