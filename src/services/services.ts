/** What an entry point hands to `createApp`. */
export interface Services {
  getCurrentDate: () => Date;
}
