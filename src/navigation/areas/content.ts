import type { AreaScreens } from '../screenDefinition';

export type ContentParamList = {
  StreamPlayer: { eventId: string; streamId: string };
  NewsDetail: { newsId: string };
  /** `stageId` is the gallery's filter, which decides the photos that can be swiped to. */
  PhotoViewer: { eventId: string; photoId: string; stageId?: string };
  Rulebook: { eventId: string };
  ConsoleNews: { eventId: string; list?: 'published' | 'drafts' };
  NewsEditor: { eventId: string; newsId?: string };
  ConsolePhotos: { eventId: string };
  PhotoUpload: { eventId: string };
  PhotoEditor: { photoId: string };
  ConsoleStreams: { eventId: string };
  StreamEditor: { eventId: string; streamId?: string };
};

// iOS's swipe back would compete with the swipe to the previous photo.
const mediaOptions = { orientation: 'default', animation: 'fade', gestureEnabled: false } as const;

export const contentScreens: AreaScreens<ContentParamList> = {
  StreamPlayer: {
    path: 'events/:eventId/streams/:streamId',
    options: mediaOptions,
    getComponent: () => require('../../screens/live/StreamPlayerScreen').StreamPlayerScreen,
  },
  NewsDetail: {
    path: 'news/:newsId',
    getComponent: () => require('../../screens/news/NewsDetailScreen').NewsDetailScreen,
  },
  PhotoViewer: {
    path: 'events/:eventId/photos/:photoId',
    options: mediaOptions,
    getComponent: () => require('../../screens/gallery/PhotoViewerScreen').PhotoViewerScreen,
  },
  Rulebook: {
    path: 'events/:eventId/rulebook',
    getComponent: () => require('../../screens/info/RulebookScreen').RulebookScreen,
  },
  ConsoleNews: {
    path: 'console/events/:eventId/news',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/content/ConsoleNewsScreen').ConsoleNewsScreen,
  },
  NewsEditor: {
    path: 'console/events/:eventId/news-item/:newsId?',
    access: 'organizer',
    getComponent: () => require('../../screens/console/content/NewsEditorScreen').NewsEditorScreen,
  },
  ConsolePhotos: {
    path: 'console/events/:eventId/photos',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/content/ConsolePhotosScreen').ConsolePhotosScreen,
  },
  PhotoUpload: {
    path: 'console/events/:eventId/photo-upload',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/content/PhotoUploadScreen').PhotoUploadScreen,
  },
  PhotoEditor: {
    path: 'console/photos/:photoId',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/content/PhotoEditorScreen').PhotoEditorScreen,
  },
  ConsoleStreams: {
    path: 'console/events/:eventId/streams',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/content/ConsoleStreamsScreen').ConsoleStreamsScreen,
  },
  StreamEditor: {
    path: 'console/events/:eventId/stream/:streamId?',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/content/StreamEditorScreen').StreamEditorScreen,
  },
};
