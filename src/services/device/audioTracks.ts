import {
    createAudioPlayer,
    createAudioPlaylist,
    type AudioPlayer,
} from 'expo-audio';

export interface Track {
    player: Pick<AudioPlayer, 'play' | 'pause' | 'seekTo'>;
    addStatusListener: (listener: (isPlaying: boolean) => void) => void;
}

export type TrackFactory = (assetId: number, isLooping: boolean) => Track;

const STATUS_INTERVAL_MS = 500;

export const createPlayerTrack: TrackFactory = (assetId, isLooping) => {
    const player = createAudioPlayer(assetId, {
        updateInterval: STATUS_INTERVAL_MS,
        // Otherwise the end of a tone deactivates the session that speech uses.
        keepAudioSessionActive: !isLooping,
    });
    player.loop = isLooping;
    return {
        player,
        addStatusListener: (listener) => {
            player.addListener('playbackStatusUpdate', (status) =>
                listener(status.playing),
            );
        },
    };
};

/** For Android, where a player's media session captures headset buttons. */
export const createPlaylistTrack: TrackFactory = (assetId, isLooping) => {
    const playlist = createAudioPlaylist({
        sources: [assetId],
        updateInterval: STATUS_INTERVAL_MS,
        loop: isLooping ? 'single' : 'none',
    });
    return {
        player: playlist,
        addStatusListener: (listener) => {
            playlist.addListener('playlistStatusUpdate', (status) =>
                listener(status.playing),
            );
        },
    };
};
