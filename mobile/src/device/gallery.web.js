export { shareFile as saveToGallery } from './share.js';
