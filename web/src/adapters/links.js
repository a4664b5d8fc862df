async function openUrl(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export const links = {
  openUrl,
  openDirections: address =>
    openUrl(`https://yandex.ru/maps/?rtext=~${encodeURIComponent(address)}`),
  callPhone: async phone => window.location.assign(`tel:${phone}`),
  async openSettings() {
    throw new Error('A web page cannot open the system settings');
  },
};
