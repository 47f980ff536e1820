/// <reference types="nativewind/types" />

// Vite and Metro load style sheets for their effect alone.
declare module '*.css';
