const axios = jest.requireActual("axios");
// Set before the app creates its client, which copies the defaults.
axios.defaults.adapter = jest.fn();

export default axios;
