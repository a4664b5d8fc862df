// Runs the phone app in a browser through react-native-web.
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import alias from '../aliases.js';
import {API_PROXY} from './apiProxy.mjs';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({babel: {plugins: ['react-native-worklets/plugin']}})],
  resolve: {alias},
  optimizeDeps: {include: ['pdfjs-dist/legacy/build/pdf.mjs']},
  server: {host: '127.0.0.1', port: 5173, strictPort: true, proxy: API_PROXY},
  // The API owns /assets.
  build: {assetsDir: 'preview', minify: false, reportCompressedSize: false},
});
