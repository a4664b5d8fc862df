import {COLORS} from '@smetka/core/tokens';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {API_PROXY} from '../dev/apiProxy.mjs';

const serviceWorkerOptions = {
  // A new version waits for the user, because an open tab still loads the chunks of its own version.
  registerType: 'prompt',
  injectRegister: false,
  manifest: false,
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,ttf}'],
    clientsClaim: true,
  },
};

export default defineConfig({
  base: '/app/',
  plugins: [react(), VitePWA(serviceWorkerOptions)],
  define: {'import.meta.env.THEME_COLOR': JSON.stringify(COLORS.light.header)},
  server: {host: '127.0.0.1', port: 5174, strictPort: true, proxy: API_PROXY},
});
