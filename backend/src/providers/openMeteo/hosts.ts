const FREE_HOSTS = /^https:\/\/(api|air-quality-api)\.open-meteo\.com$/;

export const isFreeHost = (url: string): boolean => FREE_HOSTS.test(url);

/** A key belongs on the paid twin of a free host. Any other address is used as it is. */
export const hostFor = (url: string, apiKey?: string): string =>
  apiKey && isFreeHost(url) ? url.replace('//', '//customer-') : url;
