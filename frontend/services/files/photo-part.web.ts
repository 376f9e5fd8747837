export const createPhotoPart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
