export default {
  title: '“{{tag}}” photo, {{time}}',
  tag: 'Photo tag',
  tags: {
    before: 'Before',
    after: 'After',
    detail: 'Detail',
    dispute: 'Dispute',
  },
  clientVisible: 'Visible to the client',
  clientHidden: 'Hidden from the client',
  visibleCount: 'The client sees {{visibleCount}} of {{totalCount}}',
  freeUsage: '{{totalCount}} of {{limit}} photos on the free plan',
  unsentSection: 'Photos only on this device',
  showMore: 'Show more',
  empty: {
    title: 'No photos yet',
    message:
      'Photograph the site before and after. It shows your work and settles disputes',
    tagTitle: 'No “{{tag}}” photos',
    tagMessage: 'Photos that you add now get this tag',
  },
  add: {
    camera: 'Take a photo',
    gallery: 'Gallery',
    choose: 'Add photos',
    dropHint:
      'Or drag them here: JPEG, PNG or WebP, up to 25 MB and 65 megapixels',
    drop: 'Drop to add as “{{tag}}”',
    done_one: 'Photo added as “{{tag}}”',
    done_other: '{{count}} photos added as “{{tag}}”',
    changeTag: 'Change',
    skippedFile: '{{name}} was not added. {{reason}}',
    skippedFiles: '{{name}} and {{otherCount}} more were not added. {{reason}}',
  },
  permission: {
    cameraTitle: 'No access to the camera',
    galleryTitle: 'No access to your photos',
    message:
      'Allow it for Smetka in the phone’s settings to add photos to orders.',
  },
  status: {
    queued: 'Waiting to be sent',
    uploading: 'Sending: {{percent}}%',
    failed_one: '{{count}} photo was not sent',
    failed_other: '{{count}} photos were not sent',
    pending_one: '{{count}} photo is waiting to be sent',
    pending_other: '{{count}} photos are waiting to be sent',
  },
  viewer: {
    position: '{{number}} of {{totalCount}}',
    previous: 'Previous photo',
    next: 'Next photo',
    showToClient: 'Show to the client',
    showToClientHint: 'In the report and by link',
    share: 'Share',
    download: 'Download',
    offline: 'This photo opens when you are connected',
  },
  deletion: {
    action: 'Delete photo',
    title: 'Delete this photo?',
    message:
      'It disappears from all of your devices and from the client’s report.',
    unsentMessage: 'It has not been sent, so it cannot be brought back.',
  },
};
