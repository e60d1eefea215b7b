/** Globals that Hermes provides and the React Native type definitions omit. */
declare function atob(base64: string): string;
declare function btoa(binaryString: string): string;
