/** Encodes the UTF-8 bytes of `text` as unpadded base64url (RFC 4648). */
export const encodeBase64Url = (text: string): string => {
    const bytes = new TextEncoder().encode(text);
    const binary = Array.from(bytes, (byte) => String.fromCharCode(byte));
    return btoa(binary.join(''))
        .replace(/\+/g, '-')
        .replace(/\//g, '_')
        .replace(/=/g, '');
};

/** Throws if `encoded` is not base64url of valid UTF-8. */
export const decodeBase64Url = (encoded: string): string => {
    const base64 = encoded
        .replace(/-/g, '+')
        .replace(/_/g, '/')
        .padEnd(Math.ceil(encoded.length / 4) * 4, '=');
    const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
};
