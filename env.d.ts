/// <reference types="react-native-css/types" />

declare module '*.css';
