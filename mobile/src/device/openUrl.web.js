// A link with its own target leaves this page, its sockets and its recording running.
export async function openUrl(url) {
  const link = Object.assign(document.createElement('a'), { href: url, target: '_blank', rel: 'noreferrer' });
  document.body.append(link);
  link.click();
  link.remove();
}
