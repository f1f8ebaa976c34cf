const NOTICE_DURATION_MS = 6_000;

/** Stands in for system UI, such as the share sheet, with a status element labelled `label`. */
export function showSystemNotice(label: string, text: string): void {
  document.querySelector('.system-notice')?.remove();

  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.role = 'status';
  notice.ariaLabel = label;
  notice.textContent = `${label}\n${text}`;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
