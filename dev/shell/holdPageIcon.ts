/** Chromium fetches the page's icon again at each change of address, and logs an error if it is offline by then. */
export async function holdPageIcon(): Promise<void> {
  const link = document.querySelector<HTMLLinkElement>("link[rel~=icon]") ?? document.createElement("link");
  const icon = await (await fetch("/favicon.ico")).blob();
  document.head.append(Object.assign(link, { rel: "icon", href: URL.createObjectURL(icon) }));
}
