/** The maximum lengths of openapi.yaml. A search query has the same limit as a name. */
export const MAX_RESTAURANT_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_NEIGHBOURHOOD_NAME_LENGTH = 50;
export const MAX_REPORT_COMMENT_LENGTH = 300;
