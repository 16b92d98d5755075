import {
    routineDraftSchema,
    type RoutineDraft,
} from '@src/core/routine/schema';

import { decodeBase64Url } from './base64Url';
import { findLinks, LINK_VERSION, type Link } from './link';
import { isMessageTooLarge, MAX_MESSAGE_KB } from './messageSize';
import { payloadSchema, unpackRoutine } from './payload';

export type ParseResult =
    | { draft: RoutineDraft; errorMessage?: never }
    | { draft?: never; errorMessage: string };

const ERROR_MESSAGES = {
    tooLarge: `This text is larger than ${MAX_MESSAGE_KB} KB. Paste only the message with the routine.`,
    noLink: 'This text has no Sijak link. Copy the whole message, including the line that starts with sijak://',
    severalLinks:
        'This text has links to more than one routine. Paste one message at a time.',
    truncated:
        'This link is cut off or was changed. Copy the whole message again, or ask for a new one.',
    newerVersion:
        'This link is from a newer version of Sijak. Update the app to open it.',
    unreadable: "This link doesn't hold a valid routine. Ask for a new one.",
};

const decodeDraft = (encodedPayload: string): RoutineDraft | null => {
    try {
        const json: unknown = JSON.parse(decodeBase64Url(encodedPayload));
        return unpackRoutine(payloadSchema.parse(json));
    } catch {
        return null;
    }
};

const parsePayload = (encodedPayload: string): ParseResult => {
    const draft = decodeDraft(encodedPayload);
    if (!draft) {
        return { errorMessage: ERROR_MESSAGES.unreadable };
    }
    const result = routineDraftSchema.safeParse(draft);
    return result.success
        ? { draft: result.data }
        : {
              errorMessage: `${ERROR_MESSAGES.unreadable} (${result.error.issues[0]?.message ?? ''})`,
          };
};

/** Names the fault of the longest link; a shorter one may be a routine's name. */
const describeUnusableLinks = (links: Link[]): string => {
    const [longestLink] = [...links].sort(
        (a, b) => b.encodedPayload.length - a.encodedPayload.length,
    );
    if (!longestLink) {
        return ERROR_MESSAGES.noLink;
    }
    return longestLink.version > LINK_VERSION
        ? ERROR_MESSAGES.newerVersion
        : ERROR_MESSAGES.truncated;
};

/** Reads the routine of a link, or of any text that contains the link. */
export const parseMessage = (text: string): ParseResult => {
    if (isMessageTooLarge(text)) {
        return { errorMessage: ERROR_MESSAGES.tooLarge };
    }
    const links = findLinks(text);
    // A reply that quotes the message repeats the same link.
    const [encodedPayload, ...otherPayloads] = new Set(
        links
            .filter((link) => link.isComplete && link.version === LINK_VERSION)
            .map((link) => link.encodedPayload),
    );
    if (encodedPayload === undefined) {
        return { errorMessage: describeUnusableLinks(links) };
    }
    return otherPayloads.length > 0
        ? { errorMessage: ERROR_MESSAGES.severalLinks }
        : parsePayload(encodedPayload);
};
