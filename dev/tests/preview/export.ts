export { exportPreview as default } from '../../preview/browser';
