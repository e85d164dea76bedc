export { entryTailwindConfig as default } from '../tailwindConfig';
