/** Few desktop browsers have a share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<string | null> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'Copied. Paste it into a message.';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet without choosing is no failure.
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
  return null;
}

/** Browsers refuse to share a calendar file, but open a downloaded one in the calendar. */
export async function shareCalendarFile(contents: string): Promise<string | null> {
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(contents)}`;
  link.download = 'stargazing.ics';
  link.click();
  return 'Saved as stargazing.ics. Open it to add it to your calendar.';
}
