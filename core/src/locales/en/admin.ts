export default {
  adminActions: {
    adminGranted: 'Named an administrator',
  },
};
