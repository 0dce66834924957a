/** URL paths of the preview's server. */

export const PHONE_PATH = '/phone.html';
export const API_PATH = '/api';

/** The server drops every connection to this path without a response. */
export const UNREACHABLE_PATH = '/unreachable';
