/** The methods of react-native-nitro-sound's Sound that the adapters call. */
export function createMockSound() {
  return {
    startRecorder: jest.fn().mockResolvedValue('file:///capture.aac'),
    stopRecorder: jest.fn().mockResolvedValue('file:///capture.aac'),
    startPlayer: jest.fn().mockResolvedValue('/clip.m4a'),
    stopPlayer: jest.fn().mockResolvedValue('Player stopped'),
    pausePlayer: jest.fn().mockResolvedValue('Player paused'),
    resumePlayer: jest.fn().mockResolvedValue('Player resumed'),
    seekToPlayer: jest.fn().mockResolvedValue('Seeked'),
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
  };
}
