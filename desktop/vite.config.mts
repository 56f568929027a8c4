import { mergeConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { createBrowserConfig } from '../browser/viteConfig.mts';

export default mergeConfig(createBrowserConfig('desktop', false), {
  plugins: [
    VitePWA({
      manifest: {
        name: 'Pilcrow',
        short_name: 'Pilcrow',
        description: 'Read and review folders of Markdown and MDX, offline.',
        theme_color: '#2B5F91',
        background_color: '#F1F3F7',
        icons: [
          { src: 'icon.png', sizes: '512x512', type: 'image/png' },
          {
            src: 'icon.png',
            sizes: '512x512',
            type: 'image/png',
            purpose: 'maskable',
          },
        ],
      },
      workbox: {
        globPatterns: ['**/*'],
        clientsClaim: true,
        // The page with Mermaid and KaTeX exceeds the default of 2 MB.
        maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
      },
    }),
  ],
  // The browser stores the library by origin, so the port must not vary.
  preview: { port: 7457, strictPort: true },
});
