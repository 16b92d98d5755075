import { hashText } from '@src/core/text/hashText';

import { encodeBase64Url } from './base64Url';

const LINK_PREFIX = 'sijak://routine/';
export const LINK_VERSION = 1;

// Mail and chat apps wrap a long link, quote each of its lines with `>`, and
// insert soft hyphens, zero-width characters and direction marks.
const INSERTED_CHARACTERS = /[\s>\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g;
const SCHEME_PATTERN = /sijak:\/\//i;
// Matches as much of a link as there is. The checksum has a fixed length, so
// the text after a complete link is never read as part of it.
const PATH_PATTERN = /^routine\/(\d+)\/([\w-]*)(?:\/([\da-f]{8}))?/i;

export interface Link {
    /** 0 if the link ends before its version. */
    version: number;
    encodedPayload: string;
    /** Whether the checksum is present and matches `encodedPayload`. */
    isComplete: boolean;
}

const calculateChecksum = (encodedPayload: string): string =>
    hashText(encodedPayload).toString(16).padStart(8, '0');

/** Returns `sijak://routine/<version>/<base64url of the JSON>/<checksum>`. */
export const buildLink = (payload: unknown): string => {
    const encodedPayload = encodeBase64Url(JSON.stringify(payload));
    return `${LINK_PREFIX}${LINK_VERSION}/${encodedPayload}/${calculateChecksum(encodedPayload)}`;
};

/** False for the scheme's other URLs, such as a development client's. */
export const isRoutineUrl = (url: string): boolean =>
    url.toLowerCase().startsWith(LINK_PREFIX);

const parsePath = (path: string): Link => {
    const [, version = '0', encodedPayload = '', checksum] =
        PATH_PATTERN.exec(path) ?? [];
    return {
        version: Number(version),
        encodedPayload,
        isComplete: checksum === calculateChecksum(encodedPayload),
    };
};

/** Returns a link, complete or not, for each `sijak://` in `text`. */
export const findLinks = (text: string): Link[] =>
    text
        .replace(INSERTED_CHARACTERS, '')
        .split(SCHEME_PATTERN)
        .slice(1)
        .map(parsePath);
