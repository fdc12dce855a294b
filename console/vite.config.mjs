import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

export default defineConfig({
  root: import.meta.dirname,
  base: '/console/',
  cacheDir: '../node_modules/.vite/console',
  plugins: [react()],
  // Half of the single bundle is time zone data, which compresses well.
  build: { chunkSizeWarningLimit: 2000 },
  server: {
    host: '127.0.0.1',
    proxy: {
      // The API compares the Origin and Host headers of a cookie request, so Host is forwarded unchanged.
      '^/(auth|me|admin)\\b': { target: process.env.API_URL, ws: true, changeOrigin: false }
    }
  }
})
