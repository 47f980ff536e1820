export default `select`;
