export default `select;`;
